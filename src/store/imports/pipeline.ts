// The target of one dynamic import, which keeps the reader out of start-up.
export { extractDrafts } from '../../reading/extractDrafts';
export { loadLetter } from '../../reading/loadLetter';
export { queryModel } from '../../reading/model/queryModel';
