groups:
  - name: sotto
    rules:
      - alert: SottoDown
        expr: up{job="sotto"} == 0
        for: 2m
        labels: { severity: critical }
        annotations: { summary: 'A node does not answer.' }
      - alert: SottoDatabaseDown
        expr: sotto_database_up == 0
        for: 1m
        labels: { severity: critical }
        annotations: { summary: 'A node cannot query PostgreSQL.' }
      - alert: SottoArchiveCheckFailed
        expr: sotto_archive_invalid_folders > 0 or increase(sotto_archive_integrity_failures_total[1d]) > 0
        labels: { severity: critical }
        annotations: { summary: 'An archive folder failed its integrity check.' }
      - alert: SottoRequestErrors
        expr: sum by (instance) (rate(sotto_http_requests_total{status=~"5..", route!="/health"}[5m])) > 0.05
        for: 5m
        labels: { severity: critical }
        annotations: { summary: 'Requests fail with a server error.' }
      - alert: SottoSocketErrors
        expr: rate(sotto_socket_errors_total{code=~"internal_error|service_unavailable"}[5m]) > 0.05
        for: 5m
        labels: { severity: critical }
        annotations: { summary: 'Sends or call events fail with a server error.' }
      - alert: SottoMailFailing
        expr: sotto_jobs_failed{task="send_mail"} > 0
        for: 5m
        labels: { severity: critical }
        annotations: { summary: 'Mail fails, so members may get no sign-in code.' }
      - alert: SottoJobsDelayed
        expr: sotto_job_delay_seconds > 60
        for: 5m
        labels: { severity: warning }
        annotations: { summary: 'Mail, push or timers are late.' }
      - alert: SottoRedisDisconnected
        expr: sotto_redis_disconnected == 1
        for: 2m
        labels: { severity: warning }
        annotations: { summary: 'Events do not reach the other nodes.' }
      - alert: SottoPoolExhausted
        expr: sotto_database_pool_waiting > 0
        for: 5m
        labels: { severity: warning }
        annotations: { summary: 'Queries wait for a database connection.' }
      - alert: SottoEventLoopLag
        expr: nodejs_eventloop_lag_p99_seconds{job="sotto"} > 0.25
        for: 5m
        labels: { severity: warning }
        annotations: { summary: 'A node lacks CPU time.' }
