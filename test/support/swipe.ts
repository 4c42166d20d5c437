import { fireEvent, screen } from '@testing-library/react-native';

// Gestures listen to shared values, and those of Reanimated's mock cannot be listened to.
jest.requireMock('react-native-reanimated').isSharedValue = () => false;

/** Ends a swipe across the row of this name. Rows have no width here, so a journey does the drag. */
export async function swipeAway(name: string) {
  await fireEvent(await screen.findByTestId(name), 'swipeableOpen');
}
