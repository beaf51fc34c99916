/**
 * Wraps a server's transports. While `isReliable` is false, each request is
 * lost, loses its response or arrives twice, with a probability of 0.15 each.
 */
export function createUnreliableLink(server, random) {
  const link = {
    ...server,
    isReliable: true,

    async httpAdapter(config) {
      const sendRequest = () => server.httpAdapter(config);
      const draw = link.isReliable ? 1 : random.nextFloat();
      if (draw < 0.15) throw new Error('The request was lost.');
      const response = await sendRequest();
      if (draw < 0.3) throw new Error('The response was lost.');
      return draw < 0.45 ? sendRequest() : response;
    },

    // Live updates would make the order of requests depend on timing.
    createWebSocket: () => ({ close() {} }),
  };
  return link;
}
