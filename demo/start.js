// tsx would keep a cache in the temporary folder, and the demo leaves nothing behind.
process.env.TSX_DISABLE_CACHE = '1';
await import('tsx');
await import('./main.ts');
