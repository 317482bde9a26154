import type { FileStore } from '../../src/services/files';
import type { Reader, TextPage } from '../../src/services/reader';

const BLANK_PAGE: TextPage = { width: 600, height: 840, runs: [] };

interface FileScript {
  pages?: { extracted?: TextPage; recognized?: TextPage }[];
  errorCode?: string;
}

/** Returns a file that is detected as a PDF and holds its own reading. */
export function createScriptedPdf(script: FileScript) {
  return Buffer.from(`%PDF-1.7\n${JSON.stringify(script)}`);
}

export function createScriptedImage(recognized: TextPage = BLANK_PAGE) {
  return Buffer.from(`GIF89a\n${JSON.stringify({ pages: [{ recognized }] })}`);
}

/**
 * Reads scripted files, and rejects any other. It has a model if `respond` is
 * given; `modelRequests` records each call to it.
 */
export function createScriptedReader(
  files: Pick<FileStore, 'readBytes'>,
  respond?: (text: string) => Promise<string>,
) {
  const modelRequests: { instructions: string; text: string }[] = [];
  const readPages = async (path: string) => {
    const [, json] = Buffer.from(await files.readBytes(path))
      .toString()
      .split('\n');
    const { pages, errorCode }: FileScript = JSON.parse(json);
    if (errorCode) {
      throw Object.assign(new Error(errorCode), { code: errorCode });
    }
    return pages;
  };
  const reader: Reader = {
    countPdfPages: async path => (await readPages(path)).length,
    extractPdfPage: async (path, index) =>
      (await readPages(path))[index].extracted ?? BLANK_PAGE,
    recognizePdfPage: async (path, index) =>
      (await readPages(path))[index].recognized ?? BLANK_PAGE,
    recognizeImage: path => reader.recognizePdfPage(path, 0),
    isModelAvailable: async () => respond !== undefined,
    async runModel(instructions, text) {
      modelRequests.push({ instructions, text });
      return respond(text);
    },
  };
  return { ...reader, modelRequests };
}
