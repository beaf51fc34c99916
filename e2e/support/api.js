import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import dayjs from 'dayjs';

export function getToday() {
  return dayjs().format('YYYY-MM-DD');
}

/** Prepares and reads server data as another device would. An `account` is a center's student or teacher. */
export function createApi(url) {
  async function sendRequest(path, { token, body } = {}) {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${path}: ${response.status} ${await response.text()}`);
    }
    return response.json();
  }

  /** `records` is `{type: [record]}`. Fills in `id`, `updatedAt` and `deletedAt`, and returns the result. */
  async function pushRecords(account, records) {
    const updatedAt = new Date().toISOString();
    const body = Object.fromEntries(
      Object.entries(records).map(([type, list]) => [
        type,
        list.map(record => ({
          id: randomUUID(),
          updatedAt,
          deletedAt: null,
          ...record,
        })),
      ]),
    );
    const { token } = account;
    const { results } = await sendRequest('/sync', { token, body });
    expect(results.filter(({ status }) => status !== 'accepted')).toEqual([]);
    return body;
  }

  /** Returns the first page of changes as `{type: [record]}`. */
  async function pullRecords({ token }, scope = 'current') {
    const { changes } = await sendRequest(`/sync?scope=${scope}`, { token });
    return changes;
  }

  async function getSettings(student) {
    const { settings } = await pullRecords(student);
    return settings[0];
  }

  return {
    url,
    pushRecords,
    pullRecords,
    getSettings,

    async createCenter(options) {
      const body = { date: getToday(), ...options };
      const center = await sendRequest('/dev/centers', { body });
      const addId = account => ({ ...account, id: account.profile.id });
      const students = center.students.map(addId);
      const teachers = center.teachers.map(addId);
      return {
        ...center,
        students,
        teachers,
        student: students[0],
        teacher: teachers[0],
      };
    },

    async updateSettings(student, changes) {
      const settings = await getSettings(student);
      const updatedAt = new Date().toISOString();
      await pushRecords(student, {
        settings: [{ ...settings, ...changes, updatedAt }],
      });
    },

    async setConsent(student, isGranted) {
      const { consentEpoch } = await getSettings(student);
      const at = new Date().toISOString();
      await pushRecords(student, {
        consentEvents: [{ studentId: student.id, isGranted, consentEpoch, at }],
      });
    },

    /** `plan` is `[{activityId, ...assignment fields}]`, in order, for today by default. */
    async assignActivities(teacher, student, plan) {
      const { assignments } = await pushRecords(teacher, {
        assignments: plan.map((fields, order) => ({
          studentId: student.id,
          date: getToday(),
          isHomework: false,
          order,
          planUpdatedAt: new Date().toISOString(),
          status: 'pending',
          stampedAt: null,
          ...fields,
        })),
      });
      return assignments;
    },
  };
}
