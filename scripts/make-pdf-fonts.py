"""Makes assets/pdf-fonts/ from Arimo and DejaVu Sans. Needs fontTools, and runs only when the coverage changes.

Usage: python3 scripts/make-pdf-fonts.py <unpacked @expo-google-fonts/arimo> <DejaVuSans.ttf>
"""
import sys
from pathlib import Path

from fontTools import subset
from fontTools.pens.recordingPen import DecomposingRecordingPen
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont

FACES = {
    "regular": "400Regular",
    "bold": "700Bold",
    "italic": "400Regular_Italic",
    "bold-italic": "700Bold_Italic",
}
# Latin, Greek, Cyrillic and signs. Other scripts need shaping, and come from the phone's fonts.
LETTERS = subset.parse_unicodes("20-7E,A0-52F,1E00-206F,2070-20BF,2100-27BF,FB00-FB04")
# Arrows, mathematics, circled digits, shapes, check boxes and bullets, for what Arimo lacks.
SIGNS = subset.parse_unicodes(
    "2010-205E,20A0-20BF,2103,2109,2120-2122,2150-217F,2190-21AA,21B0-21B5,21C4-21D5,21E6-21E9,2200-222E,"
    "2234-2237,223C-2248,2260-2265,226A-226B,2282-2287,2295-2299,22A5,22C5,22EF,2300,2318,2460-2469,25A0-25FF,"
    "2605-2606,260E-2612,261B,261E,2660-2667,26A0,2702,2709,270E,2713-2718,271A,2726-2727,2731,274F-2752,2756,"
    "2764,2776-2794,279C,27A1-27A4,27E8-27E9,27F5-27F6,2B1B-2B1C,2B24-2B25"
)

arimo, dejavu = Path(sys.argv[1]), TTFont(sys.argv[2])
donors, donor_names = dejavu.getGlyphSet(), dejavu.getBestCmap()

for face, source in FACES.items():
    font = TTFont(arimo / source / f"Arimo_{source}.ttf", recalcTimestamp=False)
    options = subset.Options(hinting=False, layout_features=[], notdef_outline=True, name_IDs=["*"])
    options.drop_tables += ["GSUB", "GPOS", "GDEF", "STAT", "gasp"]
    subsetter = subset.Subsetter(options)
    subsetter.populate(unicodes=LETTERS)
    subsetter.subset(font)

    for code in sorted(set(SIGNS) & set(donor_names) - set(font.getBestCmap())):
        outline, pen, name = DecomposingRecordingPen(donors), TTGlyphPen(None), f"sign{code:04X}"
        donors[donor_names[code]].draw(outline)
        outline.replay(pen)
        font["glyf"][name] = pen.glyph()
        font["hmtx"][name] = dejavu["hmtx"][donor_names[code]]
        for table in font["cmap"].tables:
            table.cmap[code] = name
    font.setGlyphOrder(font["glyf"].glyphOrder)
    font.save(Path(__file__).parent.parent / "assets/pdf-fonts" / f"{face}.ttf")
