<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sekka</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <style>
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
      /* Tailwind's reset would override placeholderTextColor. */
      #root ::placeholder {
        color: var(--placeholderTextColor);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
