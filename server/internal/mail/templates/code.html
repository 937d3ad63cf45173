<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <title>Your Daybinder sign-in code</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .background {
          background: #111827 !important;
          color: #f3f4f6 !important;
        }
        .card {
          background: #1f2937 !important;
          border-color: #374151 !important;
        }
        .tab {
          background: #8ab4ff !important;
          color: #111827 !important;
        }
        .code {
          background: #1c3158 !important;
          color: #8ab4ff !important;
        }
        .secondary {
          color: #a6afbd !important;
        }
      }
    </style>
  </head>
  <body class="background" style="margin: 0; background: #f9fafb; color: #111827">
    <div style="display: none">It works once and expires in {{.Minutes}} minutes.</div>
    <table
      role="presentation"
      align="center"
      cellpadding="0"
      cellspacing="0"
      style="
        width: 100%;
        max-width: 480px;
        padding: 40px 16px;
        font:
          15px/21px Inter,
          -apple-system,
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      "
    >
      <tr>
        <td style="padding-left: 24px">
          <div
            class="tab"
            style="
              display: inline-block;
              padding: 10px 18px 8px;
              border-radius: 10px 10px 0 0;
              background: #2563eb;
              color: #ffffff;
              font:
                600 20px/24px Newsreader,
                Georgia,
                serif;
            "
          >
            Daybinder
          </div>
        </td>
      </tr>
      <tr>
        <td
          class="card"
          style="
            padding: 28px 24px;
            border: 1px solid #e5e7eb;
            border-radius: 14px;
            background: #ffffff;
          "
        >
          <h1
            style="
              margin: 0 0 8px;
              font:
                600 26px/32px Newsreader,
                Georgia,
                serif;
            "
          >
            Your sign-in code
          </h1>
          <p style="margin: 0">Enter it in the app to sign in.</p>
          <p
            class="code"
            style="
              margin: 24px 0 16px;
              padding: 20px 0 20px 8px;
              border-radius: 14px;
              background: #ebf2ff;
              color: #2563eb;
              font-size: 36px;
              font-weight: 600;
              line-height: 44px;
              letter-spacing: 8px;
              text-align: center;
            "
          >
            {{.Code}}
          </p>
          <p class="secondary" style="margin: 0; color: #5b6472">
            It works once and expires in {{.Minutes}} minutes.
          </p>
        </td>
      </tr>
      <tr>
        <td
          class="secondary"
          style="
            padding: 20px 24px;
            color: #5b6472;
            font-size: 13px;
            line-height: 18px;
            overflow-wrap: anywhere;
          "
        >
          Someone asked to sign in as {{.Email}}. If it wasn’t you, you can ignore this email:
          nobody can sign in without the code. Never share it.
        </td>
      </tr>
    </table>
  </body>
</html>
