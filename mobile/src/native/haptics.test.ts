import { impactAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Medium: 'medium' },
}));

test('plays a medium impact', () => {
  haptics.playImpact();
  expect(impactAsync).toHaveBeenCalledWith('medium');
});
