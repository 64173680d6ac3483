{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p class="lead">By using Underfoot, you agree to these few things.</p>
<section class="card">
  <h2>Wellness, not treatment</h2>
  <p>
    Underfoot is not a medical device or a substitute for professional care. Stop if you feel dizzy
    or unwell, and never practise while driving or in water.
  </p>
  <p>
    <strong>If you are in crisis, call your local emergency number</strong> or find someone to talk
    to at <a href="https://findahelpline.com">findahelpline.com</a>.
  </p>
</section>
<section class="card">
  <h2>Free and premium</h2>
  <p>The core grounding and SOS tools are free, work offline and need no account.</p>
  <p>
    Where premium is on sale, your app store bills you the price shown before you subscribe. It
    renews until you cancel it in the store, which also handles refunds. Deleting the app or your
    account does not cancel it.
  </p>
</section>
<section class="card">
  <h2>Your side and ours</h2>
  <p>
    What you write belongs to you. Sign in only with an address that is yours, and don’t disrupt the
    service for others.
  </p>
  <p>
    Underfoot is provided as it is, and sign-in may sometimes be unavailable. Nothing here limits
    your rights under consumer law.
  </p>
</section>
{% include "contact.html" %}
{% endblock %}
