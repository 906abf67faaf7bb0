// Node's own --env-file-if-exists complains of a missing file. Variables that are already set are kept.
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();
