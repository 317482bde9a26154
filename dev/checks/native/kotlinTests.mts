import { delimiter } from 'node:path';
import { listFiles, readText, runTool } from './support.mjs';

const TEST_DIRECTORY = 'android/app/src/test/java/';
const PLATFORM_IMPORT = /^import (?!java\.|kotlin\.)/m;

/** Compiles the sources that need only the JVM and runs their JUnit tests. */
export function checkKotlinTests(outputDirectory: string): string[] {
  const junitClasspath =
    process.env.JUNIT_CLASSPATH ?? '/usr/share/java/junit4.jar';
  const sourcePaths = listFiles('android/app/src/main/*.kt').filter(
    path => !PLATFORM_IMPORT.test(readText(path)),
  );
  const testPaths = listFiles(`${TEST_DIRECTORY}*.kt`);
  const compilerProblems = runTool('kotlinc', [
    ...['-classpath', junitClasspath, '-d', outputDirectory],
    ...sourcePaths,
    ...testPaths,
  ]);
  if (compilerProblems.length) {
    return compilerProblems;
  }
  const testClasses = testPaths.map(path =>
    path.slice(TEST_DIRECTORY.length, -'.kt'.length).replaceAll('/', '.'),
  );
  return runTool('kotlin', [
    ...['-classpath', [outputDirectory, junitClasspath].join(delimiter)],
    'org.junit.runner.JUnitCore',
    ...testClasses,
  ]);
}
