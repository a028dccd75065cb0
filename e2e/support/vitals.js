const NORMAL_VITALS = { 'Resp. rate': '16', 'SpO₂': '98', Systolic: '120', Pulse: '70', Temperature: '37' };
const HIGH_VITALS = { 'Resp. rate': '26', 'SpO₂': '95', Systolic: '105', Pulse: '115', Temperature: '38.5' };

/** Fills the vitals form for an alert patient on room air. */
async function fillVitals(app, values) {
  await app.fill(values);
  await app.choose('No');
  await app.choose('Alert');
}

module.exports = { fillVitals, HIGH_VITALS, NORMAL_VITALS };
