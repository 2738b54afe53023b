import { describeContract } from '@planner/fake-api/contract';
import { serverForThisFile } from '../test/server';

const server = await serverForThisFile();

describeContract(() => server);
