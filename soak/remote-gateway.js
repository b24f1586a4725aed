// The servers' PAYMENT_GATEWAY. Its books are in the soak's own process, where no crash reaches.
const remote =
  (name) =>
  async (...args) => {
    const request = { method: "POST", body: JSON.stringify(args) };
    const response = await fetch(`${process.env.SOAK_GATEWAY_URL}/${name}`, request);
    if (!response.ok) throw new Error(await response.text());
    return response.json();
  };

export default {
  start: remote("start"),
  refund: remote("refund"),
  readCallback: remote("readCallback"),
};
