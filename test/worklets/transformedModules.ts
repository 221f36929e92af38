import { parseSync, transformSync, traverse, type NodePath, type types } from '@babel/core';
import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

/** Imports stay as they are written, so that a name can be followed to its module. */
const METRO_CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'ios',
  engine: 'hermes',
  supportsStaticESM: true,
};
const MODULE_SUFFIXES = ['.ts', '.tsx', '/index.ts'];

export type Program = NodePath<types.Program>;
export type ReadSource = (filePath: string) => string;

export function parseProgram(code: string): Program {
  const file = parseSync(code, { configFile: false, babelrc: false });
  let program: Program | undefined;
  traverse(file as types.File, { Program: (path) => void (program = path) });
  return program as Program;
}

/** Returns a function that gives a file's code as the app's Babel configuration transforms it. */
export function createModuleLoader(readSource: ReadSource): (filePath: string) => Program {
  const programs = new Map<string, Program>();
  return (filePath) => {
    const options = { filename: filePath, caller: METRO_CALLER, envName: 'production' };
    const program =
      programs.get(filePath) ??
      parseProgram(transformSync(readSource(filePath), options)?.code ?? '');
    programs.set(filePath, program);
    return program;
  };
}

export function resolveImport(filePath: string, source: string): string {
  const basePath = resolve(dirname(filePath), source);
  const modulePath = MODULE_SUFFIXES.map((suffix) => basePath + suffix).find(existsSync);
  if (!modulePath) throw new Error(`source ${source} in ${filePath} names no module`);
  return modulePath;
}
