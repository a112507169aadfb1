<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="미국 주식 시세, 포트폴리오, 양도소득세를 한곳에서" />
    <meta name="theme-color" content="#F3F4F7" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="icon" href="/app/icons/rounded-192.png" />
    <link rel="apple-touch-icon" href="/app/icons/square-512.png" />
    <style>
      @font-face {
        font-family: Pretendard;
        font-weight: 400;
        font-display: swap;
        src: url('/app/fonts/Pretendard-Regular.subset.woff2') format('woff2');
      }
      @font-face {
        font-family: Pretendard;
        font-weight: 600;
        font-display: swap;
        src: url('/app/fonts/Pretendard-SemiBold.subset.woff2') format('woff2');
      }
      @font-face {
        font-family: Pretendard;
        font-weight: 700;
        font-display: swap;
        src: url('/app/fonts/Pretendard-Bold.subset.woff2') format('woff2');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f3f4f7;
        text-rendering: geometricPrecision;
        word-break: keep-all;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1013;
        }
      }
    </style>
  </head>
  <body>
    <noscript>서학을 쓰려면 JavaScript를 켜 주세요. Seohak needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
