import { parseArgs } from 'node:util';
import { startPreview } from './server/startPreview.mts';

const DEFAULT_PORT = 5173;

const { values } = parseArgs({
  options: { production: { type: 'boolean', default: false } },
});
const { url } = await startPreview({
  port: Number(process.env.PORT || DEFAULT_PORT),
  isProduction: values.production,
});
console.log(`Coatpeg is running at ${url}`);
