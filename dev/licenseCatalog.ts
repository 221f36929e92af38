import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import type { LicenseCatalog } from '../src/components/settings/licenses';
import { PLATFORMS, readModulePaths } from './productionBundles';

/** One text per font, data set or native library that is no npm package, named as users see it. */
const COMPONENT_DIRECTORY = 'config/licenses';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)(\.md|\.txt|-mit)?$/i;

interface LicenseText {
  name: string;
  text: string;
}

/** The packages in the production bundles, and the direct dependencies, which may be native only. */
function listPackageDirectories(): Set<string> {
  return new Set([
    ...PLATFORMS.flatMap(readModulePaths).flatMap(
      (modulePath) => modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
    ),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ]);
}

function readPackageLicense(directory: string): LicenseText {
  const readText = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const { name, license, author } = JSON.parse(readText('package.json'));
  const fileNames = readdirSync(directory).filter((entry) => LICENSE_FILE_PATTERN.test(entry));
  if (fileNames.length > 0) return { name, text: fileNames.map(readText).join('\n\n') };
  if (license !== 'MIT') {
    throw new Error(`${directory} has no license file, and its license is ${license}, not MIT`);
  }
  const holder = author?.name ?? author ?? `the authors of ${name}`;
  return { name, text: `MIT License\n\nCopyright (c) ${holder}\n\n${readMitTerms()}` };
}

function readMitTerms(): string {
  const text = readFileSync('node_modules/react/LICENSE', 'utf8');
  return text.slice(text.indexOf('Permission is hereby granted'));
}

function readComponentLicense(fileName: string): LicenseText {
  const text = readFileSync(path.join(COMPONENT_DIRECTORY, fileName), 'utf8');
  return { name: path.basename(fileName, '.txt'), text };
}

/** Joins hard-wrapped lines, so that a paragraph wraps at the width of the screen. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/\s+/g, ' ')
        .replace(/[-=]{4,}/g, '')
        .trim(),
    )
    .filter(Boolean);
}

/** Reads the production bundles, so `buildBundles` must have run. */
export function createLicenseCatalog(): LicenseCatalog {
  const licenses = [
    ...[...listPackageDirectories()].map(readPackageLicense),
    ...readdirSync(COMPONENT_DIRECTORY).map(readComponentLicense),
  ].sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const paragraphs = [...new Set(licenses.flatMap(({ text }) => splitParagraphs(text)))];
  const entries = licenses.map(({ name, text }) => [
    name,
    splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  ]);
  return { paragraphs, paragraphIndexesByName: Object.fromEntries(entries) };
}
