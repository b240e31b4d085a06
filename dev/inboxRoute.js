import ejs from 'ejs';
import express from 'express';

const renderPage = ejs.compile(`<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <title>Development inbox</title>
  <body style="font: 16px system-ui; max-width: 46rem; margin: 2rem auto; color: #1E3A5F">
    <h1>Development inbox</h1>
    <% if (inbox.length === 0) { %><p>No mail yet.</p><% } %>
    <% for (const { to, subject, text } of inbox) { %>
      <h2 style="margin-bottom: 0"><%= subject %></h2>
      <div>To <%= to %></div>
      <pre style="white-space: pre-wrap; overflow-wrap: anywhere"><%= text %></pre>
    <% } %>
  </body>
</html>`);

export const inboxRoute = (inbox) =>
  express
    .Router()
    .get('/dev/inbox', (_req, res) =>
      res.format({ html: () => res.send(renderPage({ inbox })), json: () => res.json(inbox) }),
    );
