import { runTask } from '@/scoring';

import { runPathCommand } from '../command';
import { readTrackFile } from '../track-file';
import { createReport } from './report';

runPathCommand('npm run -s compare -- <reference> <mine>', (referencePath, minePath) => {
    const report = runTask(createReport(readTrackFile(referencePath), readTrackFile(minePath)));

    console.log(JSON.stringify(report));
});
