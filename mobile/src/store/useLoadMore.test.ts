import { act, renderHook } from '@testing-library/react-native';
import { useLoadMore } from './useLoadMore';

function requestBatch(nextCursor: number | null, initialState = {}) {
  const query = { isFetching: false, isError: false, fetchNextPage: jest.fn() };
  const { result, rerender } = renderHook(
    (state: object) => useLoadMore({ ...query, ...state }, nextCursor),
    { initialProps: initialState },
  );
  act(() => result.current());
  return { fetchNextPage: query.fetchNextPage, rerender };
}

test('a request during a refetch runs after it', () => {
  const { fetchNextPage, rerender } = requestBatch(50, { isFetching: true });
  expect(fetchNextPage).not.toHaveBeenCalled();
  rerender({ isFetching: false });
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('a failed request is not repeated', () => {
  const { fetchNextPage, rerender } = requestBatch(50);
  rerender({ isError: true });
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('nothing is fetched after the last batch', () => {
  expect(requestBatch(null).fetchNextPage).not.toHaveBeenCalled();
});
