import { test as baseTest, expect } from '@playwright/test';
import { Pool } from 'pg';
import { createApi } from './api';
import { launchDevice } from './device';
import { renderHtmlToPdf } from './pdf';
import { saveScreenshot } from './screenshots';

export { expect };
export { getToday } from './api';

export const test = baseTest.extend({
  /** Options of `center`: `{studentCount, teacherCount, hasPlan, historyWeekCount}`. */
  centerOptions: [{}, { option: true }],
  /** Settings that every new student starts with. */
  studentSettings: [null, { option: true }],

  api: ({}, use) => use(createApi(process.env.E2E_API_URL)),

  createCenter: ({ api, studentSettings }, use) =>
    use(async options => {
      const center = await api.createCenter(options);
      for (const student of studentSettings ? center.students : []) {
        await api.updateSettings(student, studentSettings);
      }
      return center;
    }),

  /** A center that no other test uses: `{student, teacher, students, teachers}`. */
  center: async ({ createCenter, centerOptions }, use) =>
    use(await createCenter(centerOptions)),

  /** Opens a fresh install. A page error or a request to another host fails the test. */
  openDevice: async ({ browser, api, viewport: defaultViewport }, use) => {
    const contexts = [];
    const problems = [];
    await use(
      async ({
        name = 'phone',
        viewport = defaultViewport,
        parameters,
      } = {}) => {
        const context = await browser.newContext({ viewport });
        contexts.push(context);
        return launchDevice(context, {
          name,
          parameters,
          apiUrl: api.url,
          onProblem: problem => problems.push(problem),
        });
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(problems, 'page errors and requests to other hosts').toEqual([]);
  },

  /** A fresh install, on the Sign-in screen. */
  device: async ({ openDevice }, use) => use(await openDevice()),

  /** Resolves to the rows of `queryDatabase(sql, values)`. */
  queryDatabase: [
    async ({}, use) => {
      const pool = new Pool({ connectionString: process.env.E2E_DATABASE_URL });
      await use(async (sql, values) => (await pool.query(sql, values)).rows);
      await pool.end();
    },
    { scope: 'worker' },
  ],

  /** Resolves to `{pageCount, isA4, text, imageCount, path}`. */
  renderPdf: ({ browser }, use, testInfo) =>
    use((html, name = 'page') =>
      renderHtmlToPdf(browser, html, testInfo.outputPath(`${name}.pdf`)),
    ),

  /** `captureScreen(device, name, options)` saves a screenshot and checks the screen. */
  captureScreen: ({ studentSettings }, use, testInfo) =>
    use(({ page }, name, options) =>
      saveScreenshot(page, `${testInfo.project.name}/${name}`, {
        isHighContrast: studentSettings?.highContrast ?? false,
        ...options,
      }),
    ),
});
