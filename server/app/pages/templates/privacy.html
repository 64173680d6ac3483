{% extends "base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<p class="lead">What you practise, feel and write stays with you. There are no ads and no trackers.</p>
<section class="card">
  <h2>On your phone</h2>
  <p>
    Your sessions, check-ins, journal, patterns and settings are stored on your phone and in its own
    backup. They are never sent to us. You can export or delete them in Settings.
  </p>
  <p>
    Voice journaling uses your phone’s speech recognition, which may send audio to Apple or Google
    to turn it into text. We never receive that audio.
  </p>
</section>
<section class="card">
  <h2>If you sign in</h2>
  <p>
    An account is optional. We keep your <strong>email address</strong>, when you joined, your
    current sign-ins, and your <strong>plan and its end date</strong>, so that premium can follow
    you to a new phone.
  </p>
  <p>
    Your address goes to our email provider to deliver your codes. We don’t sell it or use it for
    marketing.
  </p>
  <p>
    To stop abuse, we keep a scrambled form of your email and IP addresses for about a day after you
    ask for a code. Our server logs also record the IP address and time of each request.
  </p>
</section>
<section class="card">
  <h2>Deleting your account</h2>
  <p>
    Delete it in Settings or <a href="/account/delete">on the web</a>. Your address, sign-ins and
    plan are removed straight away.
  </p>
</section>
{% include "contact.html" %}
{% endblock %}
