import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';

/** Chromium itself logs every blocked or refused request; the app's handling of those is what journeys assert. */
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

const isAppFile = (url) => url.pathname.startsWith('/app');

/** One phone: a browser context with its own storage. */
export class Device {
  /** Console errors, uncaught exceptions, missing app files and requests to other hosts. Any entry fails the journey. */
  violations = [];
  tapCount = 0;

  constructor(page, serverUrl, allowedOrigins = []) {
    this.page = page;
    this.serverUrl = serverUrl;
    page.on('pageerror', (error) => this.violations.push(`Uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
        this.violations.push(`Console error: ${message.text()}`);
    });
    page.context().on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && ![serverUrl, ...allowedOrigins].includes(url.origin))
        this.violations.push(`Request to ${url.href}`);
    });
    page.context().on('response', (response) => {
      if (response.status() >= 400 && isAppFile(new URL(response.url())))
        this.violations.push(`Missing ${response.url()}`);
    });
  }

  /** Screens lower in the stack stay in the DOM, so locators are limited to visible elements. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  getText(text) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'));
  }

  getRows(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** Returns the texts from top to bottom. A recycling list does not keep its rows in DOM order. */
  readRowTexts(testId) {
    return this.getRows(testId).evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((row) => row.textContent),
    );
  }

  /** Takes a locator, or the name of a button. */
  async tap(target) {
    this.tapCount++;
    await (typeof target === 'string' || target instanceof RegExp ? this.getButton(target) : target).click();
  }

  /** `file` has a `name`, a `mimeType` and a `buffer`. */
  async chooseFile(buttonName, file) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(buttonName)]);
    await fileChooser.setFiles(file);
  }

  /** Returns the bytes of the file that the button downloads. */
  async downloadFile(buttonName) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(buttonName)]);
    return readFile(await download.path());
  }

  /** Taps the button, and then the one of the same name in the dialog that opens. */
  async tapAndConfirm(buttonName) {
    await this.tap(buttonName);
    await this.tap(this.page.getByRole('dialog').getByRole('button', { name: buttonName }));
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
  }

  async openTab(name) {
    await this.tap(this.getByRole('tab', new RegExp(`^${name}`)));
  }

  async signIn(userName) {
    await this.fillFields({ Email: DEV_USERS[userName].email, Password: DEV_PASSWORD });
    await this.tap('Sign in');
  }

  async chooseStand(label = /Hall 4, C-20/) {
    await this.tap(label);
    await this.waitForEventRecords();
  }

  async waitForEventRecords() {
    await expect(this.getRows('conversation-row').or(this.getText('No conversations yet')).first()).toBeVisible();
  }

  /** The browser's history follows a closed screen asynchronously, so an earlier reload would open that screen again. */
  async reloadAt(urlPattern) {
    await expect(this.page).toHaveURL(urlPattern);
    await this.page.reload();
  }

  /** Blocks the API while the app's own files are still served. */
  async goOffline() {
    this.offlineRoute = (url) => url.origin === this.serverUrl && url.protocol === 'http:' && !isAppFile(url);
    await this.page.context().route(this.offlineRoute, (route) => route.abort('internetdisconnected'));
  }

  async goOnline() {
    await this.page.context().unroute(this.offlineRoute);
  }
}
