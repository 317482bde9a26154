import { DOMParser } from '@xmldom/xmldom';
import { listFiles, readText } from './support.mjs';

const IOS_EXTENSIONS = [
  'entitlements',
  'plist',
  'storyboard',
  'xcprivacy',
  'xcscheme',
];

export function* checkXmlSyntax() {
  const parser = new DOMParser({
    onError: (_level, message) => {
      throw new Error(message);
    },
  });
  const iosPathspecs = IOS_EXTENSIONS.map(extension => `ios/*.${extension}`);
  for (const path of listFiles('android/*.xml', ...iosPathspecs)) {
    try {
      parser.parseFromString(readText(path), 'text/xml');
    } catch (error) {
      yield `${path}: ${error}`;
    }
  }
}
