import { setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { deliverQueuedIntents } from './intentQueue';
import { createQuickActions } from './quickActions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'newPage' },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));
jest.mock('./intentQueue');

test('registers one action with the given title', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createQuickActions().registerNewPageAction('New page');
  expect(setItems).toHaveBeenCalledWith([{ id: 'newPage', title: 'New page', icon: null }]);
});

test('Android requests the queued actions', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createQuickActions().subscribe(jest.fn());
  expect(deliverQueuedIntents).toHaveBeenCalledWith(['expo.modules.quickactions.SHORTCUT']);
});

test('Android leaves the launch action to the queue', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listener = jest.fn();
  createQuickActions().subscribe(listener);
  expect(listener).not.toHaveBeenCalled();
});

test('iOS delivers the launch action once', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const quickActions = createQuickActions();
  const listener = jest.fn();
  quickActions.subscribe(listener);
  quickActions.subscribe(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
