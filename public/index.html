<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        background: light-dark(#f0f4f8, #0b1120);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // Before the first paint, so that the wrong theme never flashes.
      const theme = localStorage.getItem('theme');
      document.documentElement.style.colorScheme = theme === 'light' || theme === 'dark' ? theme : 'light dark';
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
