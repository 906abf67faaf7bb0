import { resolve } from 'node:path';
import { Option } from 'commander';

export function dataOption(): Option {
  return new Option('--data <folder>', 'where the embedded database and the signing secret are kept')
    .env('DATA_DIR')
    .default('.data');
}

/** An empty DATA_DIR, as in a copied .env.example, must not mean the working folder. */
export function dataFolderOf({ data }: { data: string }): string {
  return resolve(data || '.data');
}
