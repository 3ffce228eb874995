import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicenses } from './collectLicenses';

const outputPath = path.join(__dirname, '../src/features/settings/licenses.json');
writeFileSync(outputPath, `${JSON.stringify(collectLicenses(), null, 2)}\n`);
