import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { toIsoDate } from '../../src/utils/dates';
import { jobSchema, type Job } from './runJob.mts';

export const USAGE = `Usage: npm run read -- FILE... [options]
       npm run -s read -- --batch JOBS.json

Prints the drafts of one letter. Several files are its pages or attachments.

  --child NAME     Add a child. Repeat it for each child.
  --year GROUP     The preceding child's year group, such as "Year 4"
  --class NAME     The preceding child's class
  --school NAME    The preceding child's school
  --today DATE     The date of sharing, as YYYY-MM-DD (default: today)
  --locale TAG     The phone's locale (default: en-GB)
  --blocks         Print the letter's blocks instead of its drafts
  --whole-lines    Merge words into whole lines before layout
  --batch FILE     Read a JSON array of {file, today, locale, children}
                   and print a JSON array of {drafts, notices, error}
  --help           Print this text`;

const OPTIONS = {
  child: { type: 'string', multiple: true },
  year: { type: 'string', multiple: true },
  class: { type: 'string', multiple: true },
  school: { type: 'string', multiple: true },
  today: { type: 'string' },
  locale: { type: 'string', default: 'en-GB' },
  blocks: { type: 'boolean' },
  'whole-lines': { type: 'boolean' },
  batch: { type: 'string' },
  help: { type: 'boolean' },
} as const;

const CHILD_FIELDS = {
  year: 'yearGroup',
  class: 'className',
  school: 'school',
} as const;

export interface Arguments {
  output: 'help' | 'json' | 'blocks' | 'table';
  jobs: Job[];
  usesWholeLines: boolean;
}

export function parseArguments(args: string[]): Arguments {
  const { values, positionals, tokens } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
    tokens: true,
  });
  const usesWholeLines = values['whole-lines'] ?? false;
  if (values.help) {
    return { output: 'help', jobs: [], usesWholeLines };
  }
  if (values.batch) {
    const jobs = validateInput(
      z.array(jobSchema),
      JSON.parse(readFileSync(values.batch, 'utf8')),
    );
    return { output: 'json', jobs, usesWholeLines };
  }

  const missingPath = positionals.find(path => !existsSync(path));
  if (missingPath || positionals.length === 0) {
    throw new Error(missingPath ? `No such file: ${missingPath}` : USAGE);
  }
  const children: Job['children'] = [];
  for (const token of tokens) {
    if (token.kind === 'option' && token.name === 'child') {
      children.push({ name: token.value });
    } else if (token.kind === 'option' && token.name in CHILD_FIELDS) {
      const child = children.at(-1);
      if (!child) {
        throw new Error(`--${token.name} must follow a --child`);
      }
      child[CHILD_FIELDS[token.name as keyof typeof CHILD_FIELDS]] =
        token.value;
    }
  }
  const job = validateInput(jobSchema, {
    file: positionals,
    today: values.today ?? toIsoDate(new Date()),
    locale: values.locale,
    children,
  });
  return {
    output: values.blocks ? 'blocks' : 'table',
    jobs: [job],
    usesWholeLines,
  };
}

function validateInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}
