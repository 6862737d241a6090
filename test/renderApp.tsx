import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Dimensions } from 'react-native';
import { createApp } from '../src/App';
import { TEST_PASSWORD } from './fakeApi/authRoutes';
import type { FakeApi } from './fakeApi/createFakeApi';
import {
  createFakeDevice,
  type FakeDevice,
} from './fakeDevice/createFakeDevice';

export const PHONE_SIZE = { width: 390, height: 844 };
export const LANDSCAPE_SIZE = { width: 844, height: 390 };
export const TABLET_SIZE = { width: 1180, height: 820 };

const config = { apiUrl: 'https://api.test.example', appVersion: '1.2.3' };

export async function resizeWindow(size: typeof PHONE_SIZE, fontScale = 1) {
  await act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale } }));
}

/** Runs the timers that are due within `durationMs`, and settles pending requests. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function createTestApp(api: FakeApi, device = createFakeDevice()) {
  return createApp({ config, device, httpAdapter: api.adapter });
}

export async function mountApp(App: ComponentType) {
  await resizeWindow(PHONE_SIZE);
  await render(<App />);
  await advanceTime(50);
}

export async function launchApp(api: FakeApi, device = createFakeDevice()) {
  await mountApp(createTestApp(api, device));
  return device;
}

/** Launches the app again with only what `device` has stored. */
export async function restartApp(api: FakeApi, device: FakeDevice) {
  await advanceTime(50);
  await screen.unmount();
  // Clearing the timers also resets the clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  await launchApp(api, device);
}

/** Presses the control with this accessibility label. */
export async function pressControl(label: string | RegExp) {
  await fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(50);
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn(api: FakeApi, password = TEST_PASSWORD) {
  await enterText('Email', api.data.profile.user.email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

export async function launchSignedIn(
  api: FakeApi,
  device = createFakeDevice(),
) {
  await launchApp(api, device);
  await submitSignIn(api);
  return device;
}

export async function setOnline(
  api: FakeApi,
  device: FakeDevice,
  isOnline: boolean,
) {
  api.mode = isOnline ? 'normal' : 'unreachable';
  await act(() => device.connectivity.setOnline(isOnline));
  await advanceTime(50);
}

/** Disconnects and reconnects, on which the visible screen refetches its queries. */
export async function triggerRefetch(api: FakeApi, device: FakeDevice) {
  await setOnline(api, device, false);
  await setOnline(api, device, true);
}
