import { getSwitch, setSwitch, SWITCHES } from './switches.js';

for (const [name, values] of Object.entries(SWITCHES)) {
  const select = document.createElement('select');
  select.append(...values.map(value => new Option(value)));
  select.value = getSwitch(name);
  select.addEventListener('change', () => setSwitch(name, select.value));

  const label = document.createElement('label');
  label.append(name, select);
  document.body.append(label);
}
