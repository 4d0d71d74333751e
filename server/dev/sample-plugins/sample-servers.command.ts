import { z } from 'zod';
import { startSampleServers } from './sample-servers.js';

// Runs the sample servers in the given directory for the end-to-end tests, and prints them as one JSON line.
console.log(JSON.stringify(await startSampleServers(z.string().parse(process.argv[2]))));
