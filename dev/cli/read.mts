import { createNodeReader } from '../reader/nodeReader.mts';
import { createWholeLineReader } from '../reader/wholeLines';
import { formatBlocks, formatDraftTable } from './formatResult.mts';
import { nodeFiles } from './nodeFiles.mts';
import { parseArguments, USAGE, type Arguments } from './parseArguments.mts';
import { runJob, type JobResult } from './runJob.mts';

async function runJobs({
  jobs,
  usesWholeLines,
}: Arguments): Promise<JobResult[]> {
  const nodeReader = createNodeReader(nodeFiles);
  const reader = usesWholeLines
    ? createWholeLineReader(nodeReader)
    : nodeReader;
  const results: JobResult[] = [];
  try {
    for (const job of jobs) {
      results.push(await runJob(job, reader));
    }
  } finally {
    await nodeReader.close();
  }
  return results;
}

async function runCommand(args: Arguments): Promise<string> {
  if (args.output === 'help') {
    return USAGE;
  }
  const results = await runJobs(args);
  if (args.output === 'json') {
    return JSON.stringify(results.map(({ blocks, ...result }) => result));
  }
  const { blocks, drafts, notices, error } = results[0]!;
  if (error) {
    throw new Error(error);
  }
  const body =
    args.output === 'blocks' ? formatBlocks(blocks) : formatDraftTable(drafts);
  return [body, ...notices].join('\n');
}

try {
  console.log(await runCommand(parseArguments(process.argv.slice(2))));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
