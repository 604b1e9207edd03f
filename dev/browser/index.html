<!doctype html>
<html lang="zh-Hans">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>千秋</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: NotoSerifSC-Regular;
        src: url(/fonts/NotoSerifSC-Regular.ttf);
      }
      @font-face {
        font-family: NotoSerifSC-Bold;
        src: url(/fonts/NotoSerifSC-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        /* A pinch goes to the app, as on a phone, and does not zoom the page. */
        touch-action: pan-x pan-y;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.js"></script>
  </body>
</html>
