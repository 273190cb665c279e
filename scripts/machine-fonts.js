// This machine's Noto fonts, which play a phone's system fonts for the stand-in and the browser build.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const FONT_FOLDERS = [
  '/usr/share/fonts',
  '/usr/local/share/fonts',
  '/Library/Fonts',
  '/System/Library/Fonts',
  path.join(os.homedir(), '.local/share/fonts'),
  path.join(os.homedir(), 'Library/Fonts'),
];
/** The families and weights that Android ships. */
const PHONE_FONT = /^Noto(Sans|Naskh|SerifTibetan|ColorEmoji)\w*(-(Regular|Bold|VF))?\.(ttf|otf|ttc)$/;
const WEB_FOLDER = 'public/fonts';

/** @returns {Map<string, string>} Paths by file name. Empty on a machine without Noto. */
function machineFonts() {
  const files = FONT_FOLDERS.filter((folder) => fs.existsSync(folder)).flatMap((folder) =>
    fs.readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => path.join(folder, file)),
  );
  return new Map(
    files.filter((file) => PHONE_FONT.test(path.basename(file))).map((file) => [path.basename(file), file]),
  );
}

/** Puts the fonts, and a list of their names, where the browser build serves them. */
function copyFontsForWeb() {
  const fonts = machineFonts();
  const list = path.join(WEB_FOLDER, 'index.json');
  const names = JSON.stringify([...fonts.keys()]);
  if (fs.existsSync(list) && fs.readFileSync(list, 'utf8') === names) return;
  fs.mkdirSync(WEB_FOLDER, { recursive: true });
  for (const [name, file] of fonts) fs.copyFileSync(file, path.join(WEB_FOLDER, name));
  fs.writeFileSync(list, names);
}

module.exports = { copyFontsForWeb, machineFonts };
