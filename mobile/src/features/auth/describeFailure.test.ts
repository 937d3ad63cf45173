import { ApiError } from '../../api/ApiError';
import { describeFailure } from './describeFailure';

test.each(['internal', 'unavailable'] as const)('%s is a failure of the server', (code) => {
  expect(describeFailure(new ApiError(code, 'failed'))).toContain('server is having trouble');
});

test.each(['network', 'timeout'] as const)('%s is a failure of the connection', (code) => {
  expect(describeFailure(new ApiError(code, 'failed'))).toContain('Check your connection');
});
