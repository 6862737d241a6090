import Handlebars from 'handlebars';
import type { OperatorContact } from './privacy.dto.js';

/** Each statement describes this software's behaviour; change the two together. */
export const renderPrivacyPolicy =
  Handlebars.compile<OperatorContact>(`<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Dawnrun privacy policy</title>
  <style>
    body { max-width: 680px; margin: 0 auto; padding: 16px 16px 48px; background: #F8FAFC; color: #0F172A; font: 16px/1.55 system-ui, sans-serif; }
    header { padding: 24px; border-radius: 20px; background: linear-gradient(125deg, #081430, #132B66, #1E3A8A); color: #FFFFFF; }
    header p { margin: 0; color: #D3DDF5; }
    header strong { color: #F5C451; }
    main { padding: 0 8px; }
    h1 { margin: 0 0 8px; font-size: 28px; }
    h2 { margin: 28px 0 8px; font-size: 19px; }
    p, ul { margin: 0 0 12px; }
    ul { padding-left: 20px; }
    li { margin-bottom: 8px; }
    a { color: #1E3A8A; overflow-wrap: anywhere; }
    @media (prefers-color-scheme: dark) {
      body { background: #040814; color: #F8FAFC; }
      a { color: #93C5FD; }
    }
  </style>
</head>
<body>
<header>
  <p><strong>Dawnrun</strong></p>
  <h1>Privacy policy</h1>
  <p>No adverts and no tracking. The app never asks for your location or your contacts. Your data is stored in the UK.</p>
</header>
<main>
  <h2>Who is responsible</h2>
  <p>{{name}} runs this service and is responsible for your account. Contact us at <a href="mailto:{{email}}">{{email}}</a>.</p>
  <p>Each supplier is responsible for its own customer, order and delivery records, which we hold on its behalf.</p>

  <h2>What we hold</h2>
  <ul>
    <li><strong>Your account:</strong> your name, your email address, a one-way hash of your password, your suppliers and roles, your email choices, and when each of your sign-ins was last used. Your email address comes from the supplier who invited you.</li>
    <li><strong>Trading records:</strong> business contacts, delivery addresses, orders, notes, reported problems and documents, with who did what and when.</li>
    <li><strong>Deliveries:</strong> the quantities, the time, the driver’s comment, and the name and signature of whoever received the goods, if given.</li>
    <li><strong>Security records:</strong> counts of failed sign-ins, wrong codes and password reset requests, kept against a hash of the email or IP address. Our request logs hold no names, passwords or order contents.</li>
  </ul>

  <h2>Why we hold it</h2>
  <p>To take, deliver and invoice orders, to email you about them, and to keep accounts secure. We rely on our own and your supplier’s legitimate interest in doing so, and on the legal duty to keep tax records. We don’t sell your data, use it for marketing or profile you.</p>

  <h2>Who can see it</h2>
  <ul>
    <li>A supplier’s staff see that supplier’s records, and the names and email addresses of its users. They can’t see which other suppliers you use.</li>
    <li>Customers see their own business’s orders and documents, including who placed and handled them.</li>
    <li>Drivers see the deliveries on their own runs, without prices.</li>
    <li>The companies that host our server and send our email handle data for us.</li>
  </ul>

  <h2>On your device</h2>
  <p>Your sign-in is kept in the device’s keychain. Biometric unlock is checked by the device itself: no fingerprint or face data reaches the app or us.</p>
  <p>The app keeps recent screens and your baskets so that it works offline, and removes them when you sign out. Deliveries that haven’t been sent stay until they are sent or discarded. The camera, photos and files are used only when staff choose a product photo or a spreadsheet. When a driver asks for directions, the address is passed to the maps app they choose.</p>

  <h2>How long we keep it</h2>
  <ul>
    <li>Your account is kept until you ask us to delete it.</li>
    <li>A sign-in ends 90 days after its last use. An invitation code lasts 7 days, a password reset code 30 minutes, and a count of attempts 15 minutes. Each is deleted within an hour of ending.</li>
    <li>Orders, proof of delivery, invoices and credit notes are the supplier’s business records. UK VAT rules require it to keep them for six years.</li>
  </ul>

  <h2>Deleting your account</h2>
  <p>Ask your supplier, or email <a href="mailto:{{email}}">{{email}}</a> from the address you sign in with. We remove your name, email address and password from your account and from order histories, and end your access to every supplier. The supplier’s business records remain.</p>

  <h2>Your rights</h2>
  <p>You can ask for a copy of your data, have it corrected or deleted, and restrict or object to its use. You can change your name and your email choices in the app, under About me. If you are unhappy with our answer, you can complain to the <a href="https://ico.org.uk/">Information Commissioner’s Office</a>.</p>
</main>
</body>
</html>`);
