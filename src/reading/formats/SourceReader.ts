import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_CHARACTERS,
  MAX_IMPORT_PAGES,
} from '../../constants/limits';
import type { FileStore } from '../../services/files';
import type { Reader, TextPage } from '../../services/reader';
import type {
  FileFormat,
  ReadingNotice,
  ReadingOptions,
  ReadingProgress,
} from '../../types/reading';
import {
  createCheckpoint,
  throwIfAborted,
  type Checkpoint,
} from '../checkpoint';
import { getUnreadableReason, UnreadableFileError } from '../errors';
import { layOutPages } from '../layout/layOutPages';
import {
  extractEmailHeaders,
  type ParsedContent,
} from '../structure/emailHeaders';
import { countCharacters, type Fragment } from '../structure/fragments';
import { decodeText } from './decodeText';
import { detectFormat, DETECTION_BYTES } from './detectFormat';
import { parseEmail, type EmbeddedFile } from './email';
import { decodeHtml, parseHtml } from './html';
import { readImagePage, readPdfPage } from './pages';
import { parsePlainText } from './plainText';
import { checkTextLength } from './textLimit';
import { parseWord } from './word';

export interface ReadingServices {
  reader: Reader;
  files: FileStore;
}

type PagedFormat = Extract<FileFormat, 'pdf' | 'image'>;

/** UTF-8 takes at most 3 bytes for each UTF-16 code unit. */
const MAX_TEXT_BYTES = 3 * MAX_IMPORT_CHARACTERS;
const MAX_EMBEDDING_DEPTH = 3;

/** Reads the files of one letter, which share its page and character limits. */
export class SourceReader {
  /** One entry for each file and attachment that was read, in order. */
  readonly contents: ParsedContent[] = [];

  private readonly services: ReadingServices;
  private readonly options: ReadingOptions;
  private readonly checkpoint: Checkpoint;
  private readonly attachmentNotices: ReadingNotice[] = [];
  private characterCount = 0;
  private readPageCount = 0;
  private omittedPageCount = 0;
  private remainingFileCount: number;

  constructor(
    services: ReadingServices,
    options: ReadingOptions,
    fileCount: number,
  ) {
    this.services = services;
    this.options = options;
    this.checkpoint = createCheckpoint(options.signal);
    this.remainingFileCount = fileCount;
  }

  async readFile(path: string): Promise<FileFormat> {
    const { files } = this.services;
    this.remainingFileCount -= 1;
    const size = await files.getSize(path);
    if (size === 0) {
      throw new UnreadableFileError('empty');
    }
    if (size > MAX_IMPORT_BYTES) {
      throw new UnreadableFileError('tooLarge');
    }
    const prefix = await files.readBytes(path, Math.min(size, DETECTION_BYTES));
    const format = detectFormat(prefix);
    if (format === 'pdf' || format === 'image') {
      await this.readPages(format, path);
    } else if (format === 'text' && size > MAX_TEXT_BYTES) {
      throw new UnreadableFileError('tooMuchText');
    } else {
      await this.parseBytes(format, await files.readBytes(path), 0);
    }
    return format;
  }

  getNotices(): ReadingNotice[] {
    const pagesNotice: ReadingNotice = {
      type: 'pagesOmitted',
      readCount: this.readPageCount,
      totalCount: this.readPageCount + this.omittedPageCount,
    };
    return this.omittedPageCount > 0
      ? [pagesNotice, ...this.attachmentNotices]
      : this.attachmentNotices;
  }

  private async parseBytes(
    format: Exclude<FileFormat, PagedFormat>,
    bytes: Uint8Array,
    depth: number,
  ): Promise<void> {
    switch (format) {
      case 'text':
        return this.addContent(
          await parsePlainText(decodeText(bytes), this.checkpoint),
        );
      case 'html':
        return this.addFragments(
          await parseHtml(decodeHtml(bytes), this.checkpoint),
        );
      case 'word': {
        const { fragments, images } = await parseWord(bytes, this.checkpoint);
        this.addFragments(fragments);
        return this.readEmbeddedFiles(images, depth + 1);
      }
      case 'email': {
        const { content, attachments } = await parseEmail(
          bytes,
          this.checkpoint,
        );
        this.addContent(content);
        return this.readEmbeddedFiles(attachments, depth + 1);
      }
    }
  }

  private async readEmbeddedFiles(
    files: EmbeddedFile[],
    depth: number,
  ): Promise<void> {
    for (const { name, bytes, isInline } of files) {
      try {
        await this.checkpoint();
        await this.readEmbeddedFile(bytes, depth);
      } catch (error) {
        throwIfAborted(this.options.signal);
        if (!isInline) {
          const reason = getUnreadableReason(error);
          this.attachmentNotices.push({
            type: 'fileOmitted',
            fileName: name,
            reason,
          });
        }
      }
    }
  }

  private async readEmbeddedFile(
    bytes: Uint8Array,
    depth: number,
  ): Promise<void> {
    if (depth > MAX_EMBEDDING_DEPTH) {
      throw new UnreadableFileError('unknownFormat');
    }
    const format = detectFormat(bytes.subarray(0, DETECTION_BYTES));
    if (format !== 'pdf' && format !== 'image') {
      return this.parseBytes(format, bytes, depth);
    }
    const path = await this.services.files.writeTemporaryFile(bytes);
    try {
      await this.readPages(format, path);
    } finally {
      await this.services.files.deleteFile(path);
    }
  }

  private async readPages(format: PagedFormat, path: string): Promise<void> {
    const { reader } = this.services;
    const filePageCount =
      format === 'pdf' ? await reader.countPdfPages(path) : 1;
    const pageCount = Math.min(
      filePageCount,
      MAX_IMPORT_PAGES - this.readPageCount,
    );
    const pages: TextPage[] = [];
    const reportProgress = (stage: ReadingProgress['stage']) => {
      throwIfAborted(this.options.signal);
      this.options.onProgress?.({
        stage,
        completedCount: this.readPageCount + pages.length,
        totalCount: Math.min(
          this.readPageCount + pageCount + this.remainingFileCount,
          MAX_IMPORT_PAGES,
        ),
      });
    };
    while (pages.length < pageCount) {
      reportProgress(format === 'pdf' ? 'extracting' : 'recognizing');
      pages.push(
        format === 'pdf'
          ? await readPdfPage(reader, path, pages.length, () =>
              reportProgress('recognizing'),
            )
          : await readImagePage(reader, path),
      );
    }
    this.readPageCount += pageCount;
    this.omittedPageCount += filePageCount - pageCount;

    const fragments = await layOutPages(pages, this.checkpoint);
    if (fragments.length === 0 && pageCount > 0) {
      throw new UnreadableFileError('empty');
    }
    this.addFragments(fragments);
  }

  private addFragments(fragments: Fragment[]): void {
    this.addContent({ fragments, sentDate: null, sender: null });
  }

  private addContent(content: ParsedContent): void {
    const characterCount =
      this.characterCount + countCharacters(content.fragments);
    checkTextLength(characterCount);
    this.characterCount = characterCount;
    this.contents.push(extractEmailHeaders(content));
  }
}
