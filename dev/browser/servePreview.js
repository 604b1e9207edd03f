import { startPreview } from './startPreview.js';

const { url } = await startPreview(Number(process.argv[2]));
console.log(`Serving the production preview at ${url}`);
