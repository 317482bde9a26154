import { MAX_IMPORT_BYTES } from '../../constants/limits';
import type { Checkpoint } from '../checkpoint';
import { UnreadableFileError } from '../errors';
import type { Fragment } from '../structure/fragments';
import { decodeText } from './decodeText';
import type { EmbeddedFile } from './email';
import { parseMarkup } from './parseMarkup';
import { unzipEntries } from './unzipEntries';
import { WordHandler } from './WordHandler';

/** Word for the web names the body "document2.xml". */
const BODY_PART = /^word\/document\d?\.xml$/;
const HEADER_PART = /^word\/header\d\.xml$/;
const FOOTER_PART = /^word\/footer\d\.xml$/;
const RELATIONSHIPS_PART = /^word\/_rels\/document\d?\.xml\.rels$/;
const TEXT_PARTS = new RegExp(
  [BODY_PART, HEADER_PART, FOOTER_PART, RELATIONSHIPS_PART]
    .map(pattern => pattern.source)
    .join('|'),
);
const IMAGE_PARTS = /^word\/media\/[^/]+\.(?:jpe?g|png)$/i;

/** About 40 bytes of markup for each of the characters that an import allows. */
const MAX_XML_BYTES = 20 * 1024 * 1024;

/** `images` is filled only if the body has no text, as with a pasted scan. */
export async function parseWord(
  archive: Uint8Array,
  checkpoint: Checkpoint,
): Promise<{ fragments: Fragment[]; images: EmbeddedFile[] }> {
  const parts = await unzipEntries(
    archive,
    TEXT_PARTS,
    MAX_XML_BYTES,
    checkpoint,
  );
  const getXml = (pattern: RegExp) =>
    [...parts]
      .filter(([name]) => pattern.test(name))
      .map(([, bytes]) => decodeText(bytes))
      .join('');

  const bodyXml = getXml(BODY_PART);
  if (!bodyXml) {
    throw new UnreadableFileError('unknownFormat');
  }
  const links = await parseLinks(getXml(RELATIONSHIPS_PART), checkpoint);
  const body = await parsePart(bodyXml, links, checkpoint);
  const header = await parsePart(getXml(HEADER_PART), new Map(), checkpoint);
  const footer = await parsePart(getXml(FOOTER_PART), new Map(), checkpoint);
  const images =
    body.length > 0
      ? []
      : await unzipEntries(archive, IMAGE_PARTS, MAX_IMPORT_BYTES, checkpoint);
  return {
    fragments: [...header, ...body, ...footer],
    images: [...images].map(([path, bytes]) => ({
      name: path.slice(path.lastIndexOf('/') + 1),
      bytes,
      isInline: true,
    })),
  };
}

async function parsePart(
  xml: string,
  links: Map<string, string>,
  checkpoint: Checkpoint,
): Promise<Fragment[]> {
  const handler = new WordHandler(links);
  await parseMarkup(xml, 'xml', handler, checkpoint);
  return handler.finish();
}

/** Returns each relationship's target by its id. */
async function parseLinks(
  xml: string,
  checkpoint: Checkpoint,
): Promise<Map<string, string>> {
  const links = new Map<string, string>();
  await parseMarkup(
    xml,
    'xml',
    {
      shouldSkip: () => false,
      openElement: (_, { Id = '', Target = '' }) => links.set(Id, Target),
      closeElement() {},
      handleText() {},
    },
    checkpoint,
  );
  return links;
}
