import { listFiles, runTool } from './support.mjs';

export function checkXmlSyntax(): string[] {
  const paths = listFiles(
    'android/*.xml',
    'ios/*.entitlements',
    'ios/*.plist',
    'ios/*.storyboard',
    'ios/*.xcprivacy',
    'ios/*.xcscheme',
  );
  return runTool('xmllint', ['--noout', '--nonet', ...paths]);
}
