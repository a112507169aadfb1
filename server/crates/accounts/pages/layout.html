<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>{{title}}</title>
    <style>
      body {
        max-width: 42rem;
        margin: 0 auto;
        padding: 1rem 1.25rem 4rem;
        font:
          1rem/1.7 system-ui,
          sans-serif;
        word-break: keep-all;
        overflow-wrap: anywhere;
        color: light-dark(#16191f, #f0f2f5);
        background: light-dark(#fff, #0e1013);
      }
      nav {
        text-align: right;
      }
      h1 {
        font-size: 1.5rem;
      }
      h2 {
        margin-top: 2rem;
        font-size: 1.125rem;
      }
      a {
        color: light-dark(#1d63d8, #62a0ff);
      }
      table {
        width: 100%;
        border-collapse: collapse;
        font-size: 0.875rem;
      }
      th,
      td {
        padding: 0.5rem 0.75rem 0.5rem 0;
        border-bottom: 1px solid light-dark(#e3e6eb, #2c3039);
        text-align: left;
        vertical-align: top;
      }
    </style>
  </head>
  <body>
    <nav><a href="?lang=ko" lang="ko">한국어</a> · <a href="?lang=en" lang="en">English</a></nav>
    <main>
      <h1>{{title}}</h1>
      {{content}}
    </main>
  </body>
</html>
