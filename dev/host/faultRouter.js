import express from 'express';

const FAULTS = ['none', 'timeout', 'http500'];

/** Returns a router that serves the fault switch at /dev/host, and applies the chosen fault to every other request. */
export function createFaultRouter() {
  let fault = 'none';
  const router = express.Router();

  router.get('/dev/host', (request, response) => {
    const buttons = FAULTS.map(name => `<button name="fault" value="${name}">${name}</button>`);
    response.send(`<h1>Host fault: ${fault}</h1><form method="post">${buttons.join(' ')}</form>`);
  });

  router.post('/dev/host', express.urlencoded(), (request, response) => {
    if (!FAULTS.includes(request.body?.fault))
      return response.status(400).send(`fault must be one of ${FAULTS.join(', ')}`);
    fault = request.body.fault;
    response.redirect('/dev/host');
  });

  router.use((request, response, next) => {
    if (fault === 'none') next();
    else if (fault === 'http500') response.sendStatus(500);
    // With the `timeout` fault, the request is never answered.
  });

  return router;
}
