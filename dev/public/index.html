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
      /* A covered screen keeps its layout, as on a phone. At zero size, lists lose their position. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* Focusing a field of a sheet that is still rising would scroll the sheet's containers. */
      #root div:has([role="dialog"]) {
        overflow: clip !important;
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
