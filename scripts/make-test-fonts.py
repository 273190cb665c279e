"""Makes testing/fixtures/fonts/: tiny fonts in the formats that Android ships and Debian does not. Needs fontTools.

Every glyph is a rectangle, so a test can measure what was drawn.
"""
from pathlib import Path

from fontTools.designspaceLib import DesignSpaceDocument
from fontTools.fontBuilder import FontBuilder
from fontTools.pens.t2CharStringPen import T2CharStringPen
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTCollection
from fontTools.ttLib.tables.otTables import PaintFormat
from fontTools.varLib import build

FOLDER = Path(__file__).parent.parent / "testing/fixtures/fonts"


def font_of(name, character, rectangles, is_true_type):
    """The character maps to the glyph "shape". `rectangles` gives each glyph's width and height."""
    builder = FontBuilder(1000, isTTF=is_true_type)
    rectangles = {".notdef": (10, 10), **rectangles}
    builder.setupGlyphOrder(list(rectangles))
    builder.setupCharacterMap({ord(character): "shape"})
    glyphs = {}
    for glyph, (width, height) in rectangles.items():
        pen = TTGlyphPen(None) if is_true_type else T2CharStringPen(1000, None)
        pen.moveTo((0, 0))
        for corner in [(0, height), (width, height), (width, 0)]:
            pen.lineTo(corner)
        pen.closePath()
        glyphs[glyph] = pen.glyph() if is_true_type else pen.getCharString()
    if is_true_type:
        builder.setupGlyf(glyphs)
    else:
        builder.setupCFF(name, {}, glyphs, {})
    builder.setupHorizontalMetrics({glyph: (1000, 0) for glyph in rectangles})
    builder.setupHorizontalHeader(ascent=900, descent=-200)
    builder.setupNameTable({"familyName": name, "styleName": "Regular", "psName": name})
    builder.setupOS2()
    builder.setupPost()
    return builder


def variable_font(name, character, width, is_true_type):
    """The rectangle is as tall as the weight, which is 100 by default, as in Android's CJK font."""
    space = DesignSpaceDocument()
    space.addAxisDescriptor(name="Weight", tag="wght", minimum=100, default=100, maximum=900)
    for weight in (100, 900):
        master = font_of(name, character, {"shape": (width, weight)}, is_true_type).font
        space.addSourceDescriptor(font=master, location={"Weight": weight})
    return build(space)[0]


def color_font():
    """A red square with a half-transparent blue gradient over its right half."""
    builder = font_of("Emoji", "😀", {"shape": (10, 10), "square": (1000, 1000), "half": (500, 1000)}, True)
    red = {"Format": PaintFormat.PaintSolid, "PaletteIndex": 0, "Alpha": 1}
    stops = [{"StopOffset": offset, "PaletteIndex": 1, "Alpha": 0.5} for offset in (0, 1)]
    ends = {"x0": 0, "y0": 0, "x1": 500, "y1": 0, "x2": 0, "y2": 500}
    blue = {"Format": PaintFormat.PaintLinearGradient, "ColorLine": {"ColorStop": stops}, **ends}
    half = {"Format": PaintFormat.PaintGlyph, "Glyph": "half", "Paint": blue}
    layers = [
        {"Format": PaintFormat.PaintGlyph, "Glyph": "square", "Paint": red},
        {"Format": PaintFormat.PaintTranslate, "Paint": half, "dx": 500, "dy": 0},
    ]
    builder.setupCOLR({"shape": {"Format": PaintFormat.PaintColrLayers, "Layers": layers}}, version=1)
    builder.setupCPAL([[(1, 0, 0, 1), (0, 0, 1, 1)]])
    return builder.font


FOLDER.mkdir(exist_ok=True)
variable_font("Ethiopic", "ሀ", 1000, True).save(FOLDER / "variable.ttf")
collection = TTCollection()
collection.fonts = [
    variable_font(f"NotoSansCJK{region}-Thin", "一", width, False) for region, width in [("jp", 500), ("sc", 1000)]
]
collection.save(FOLDER / "variable-cff2.ttc")
color_font().save(FOLDER / "colr-v1.ttf")
