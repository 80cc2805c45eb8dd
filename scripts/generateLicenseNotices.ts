import fs from 'node:fs';

import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/views/settings/credits/licenseNotices.json';

/** JSZip's file ends with the GPL as an alternative. Firn uses JSZip under the MIT licence. */
const GPL_ALTERNATIVE_PATTERN = /^GPL version 3\n=+$.*/ms;

/** Joins hard-wrapped lines, so that the text wraps at the width of a phone. */
function readParagraphs(path: string): string[] {
  return fs
    .readFileSync(path, 'utf8')
    .replace(GPL_ALTERNATIVE_PATTERN, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '));
}

function readPackageNotice(packageName: string): string[] {
  const directory = `node_modules/${packageName}`;
  const fileName = fs.readdirSync(directory).find(name => /^licen[cs]e/i.test(name));
  if (fileName) return readParagraphs(`${directory}/${fileName}`);
  const { license }: { license: string } = JSON.parse(fs.readFileSync(`${directory}/package.json`, 'utf8'));
  return [`Used under the ${license} licence.`];
}

// Each notice is a list of paragraphs, so that the bytecode holds a repeated paragraph once.
const notices = {
  'Atkinson Hyperlegible Next': readParagraphs('assets/licenses/AtkinsonHyperlegibleNext-OFL.txt'),
  Lucide: readParagraphs('assets/licenses/Lucide-ISC.txt'),
  ...Object.fromEntries(Object.keys(dependencies).map(name => [name, readPackageNotice(name)])),
};
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
