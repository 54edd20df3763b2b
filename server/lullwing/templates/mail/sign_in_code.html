<!doctype html>
{# Mail clients need table layout and inline styles. ASCII text keeps the
message 7-bit. #}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <title>Your Lullwing sign-in code</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page {
          background-color: #0a1426 !important;
        }
        .card {
          background-color: #15233c !important;
          color: #edf2fa !important;
        }
        .code {
          background-color: #1b3258 !important;
          color: #7fb0ff !important;
        }
        .footnote {
          border-color: #263754 !important;
          color: #9fb0c9 !important;
        }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background-color: #f3f6fb">
    <div style="display: none">{{ code }} is your Lullwing sign-in code.</div>
    <table
      class="page"
      role="presentation"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="background-color: #f3f6fb"
    >
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table
            role="presentation"
            width="100%"
            cellpadding="0"
            cellspacing="0"
            style="
              max-width: 440px;
              font-family: Lato, Helvetica, Arial, sans-serif;
            "
          >
            <tr>
              <td
                style="
                  padding: 28px 24px;
                  border-radius: 20px 20px 0 0;
                  background-color: #1f4a94;
                  background-image: linear-gradient(
                    160deg,
                    #0d2148,
                    #1f4a94 65%,
                    #3566b4
                  );
                  color: #ffffff;
                  font-size: 24px;
                  font-weight: 900;
                  line-height: 29px;
                "
              >
                Lullwing
              </td>
            </tr>
            <tr>
              <td
                class="card"
                style="
                  padding: 24px;
                  border-radius: 0 0 20px 20px;
                  background-color: #ffffff;
                  color: #12213a;
                "
              >
                <h1
                  style="
                    margin: 0;
                    font-size: 18px;
                    font-weight: 900;
                    line-height: 24px;
                  "
                >
                  Your sign-in code
                </h1>
                <p
                  class="code"
                  style="
                    margin: 16px 0;
                    padding: 20px 0 20px 8px;
                    border-radius: 16px;
                    background-color: #e4edfc;
                    color: #1b5fd1;
                    font-size: 32px;
                    font-weight: 900;
                    letter-spacing: 8px;
                    line-height: 38px;
                    text-align: center;
                  "
                >
                  {{ code }}
                </p>
                <p style="margin: 0; font-size: 16px; line-height: 22px">
                  Enter it in the app to sign in. It works once and expires in
                  {{ lifetime_minutes }}&nbsp;minutes.
                </p>
                <p
                  class="footnote"
                  style="
                    margin: 20px 0 0;
                    padding-top: 16px;
                    border-top: 1px solid #e3e9f2;
                    color: #55657e;
                    font-size: 14px;
                    line-height: 19px;
                  "
                >
                  If you did not ask for this code, you can ignore this email.
                </p>
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
