<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Qianqiu dev switches</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 32rem;
        margin: 2rem auto;
        font: 16px/1.5 system-ui;
      }
      label {
        display: flex;
        justify-content: space-between;
        padding: 0.5rem 0;
      }
    </style>
  </head>
  <body>
    <h1>Dev switches</h1>
    <p>A change applies at once to the <a href="/">preview</a> in any tab.</p>
    <p>The host's faults, which also apply to phones, are on <a href="/dev/host">its own page</a>.</p>
    <script type="module" src="/switchesPage.js"></script>
  </body>
</html>
