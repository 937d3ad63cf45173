import { setItems } from 'expo-quick-actions';
import { createQuickActions } from './quickActions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'newPage' },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));

test('registers one action with the given title', () => {
  createQuickActions().registerNewPageAction('New page');
  expect(setItems).toHaveBeenCalledWith([{ id: 'newPage', title: 'New page', icon: null }]);
});

test('delivers the launch action once', () => {
  const quickActions = createQuickActions();
  const listener = jest.fn();
  quickActions.subscribe(listener);
  quickActions.subscribe(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
