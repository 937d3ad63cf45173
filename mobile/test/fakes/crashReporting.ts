export function createFakeCrashReporting() {
  return { isConfigured: true, start: jest.fn(), stop: jest.fn(), reportRenderError: jest.fn() };
}
