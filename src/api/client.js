import { create as createHttpClient } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

function getAuthorization(token) {
  return { Authorization: `Bearer ${token}` };
}

function throwApiError(error) {
  throw new ApiError({
    status: error.response?.status,
    retryAfterSeconds: Number(error.response?.headers['retry-after']) || null,
    cause: error,
  });
}

/** Every method rejects with an ApiError. */
export function createApiClient({ serverUrl, network, files }) {
  const http = createHttpClient({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: network.httpAdapter,
  });

  function sendRequest(token, request) {
    const headers = token ? getAuthorization(token) : {};
    return http.request({ ...request, headers }).catch(throwApiError);
  }

  async function requestJson(token, request) {
    const { data, status } = await sendRequest(token, request);
    // A captive portal answers any request with its own page.
    if (!data || typeof data !== 'object') throw new ApiError({ status });
    return data;
  }

  function createMediaRequest({ mediaId, ...params }) {
    return { url: `/media/${encodeURIComponent(mediaId)}`, params };
  }

  async function transferFile(transfer, token, media, file) {
    const status = await transfer({
      ...file,
      url: http.getUri(createMediaRequest(media)),
      headers: getAuthorization(token),
    }).catch(throwApiError);
    if (status < 200 || status >= 300) throw new ApiError({ status });
  }

  return {
    liveUpdatesUrl: http.getUri({ url: '/live' }).replace(/^http/, 'ws'),

    /** @returns {Promise<import('./schema').SignInResponse>} */
    signInWithCode: code =>
      requestJson(null, { method: 'post', url: '/auth/code', data: { code } }),

    /** @returns {Promise<import('./schema').ProfileResponse>} */
    getProfile: token => requestJson(token, { url: '/auth/profile' }),

    signOut: token =>
      sendRequest(token, { method: 'post', url: '/auth/sign-out' }),

    /** @returns {Promise<import('./schema').PullResponse>} */
    pullChanges: (token, params) =>
      requestJson(token, { url: '/sync', params }),

    /** @returns {Promise<import('./schema').PushResponse>} */
    pushRecords: (token, data) =>
      requestJson(token, { method: 'post', url: '/sync', data }),

    uploadMedia: (token, { mediaId, studentId, consentEpoch }, file) =>
      transferFile(
        files.upload,
        token,
        { mediaId, studentId, consentEpoch },
        file,
      ),

    downloadMedia: (token, { mediaId, studentId }, path) =>
      transferFile(files.download, token, { mediaId, studentId }, { path }),

    deleteMedia: (token, { mediaId, studentId }) =>
      sendRequest(token, {
        method: 'delete',
        ...createMediaRequest({ mediaId, studentId }),
      }),
  };
}
