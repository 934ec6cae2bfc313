import { test as base, expect } from '@playwright/test';

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\]|)$/;

/** Collects a page's console errors, and its requests that would leave this machine. */
export function watchProblems(page) {
  const problems = [];
  const checkAddress = (url) => LOOPBACK.test(new URL(url).hostname) || problems.push(`request to ${url}`);
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('request', (request) => checkAddress(request.url()));
  page.on('websocket', (socket) => checkAddress(socket.url()));
  return problems;
}

/** Every test fails on such a problem. One that provokes the browser's own network error names it in `expectedError`. */
export const test = base.extend({
  expectedError: [null, { option: true }],
  page: async ({ page, expectedError }, run) => {
    const problems = watchProblems(page);
    await run(page);
    expect(problems.filter((problem) => !expectedError?.test(problem))).toEqual([]);
  },
});

export { expect };
