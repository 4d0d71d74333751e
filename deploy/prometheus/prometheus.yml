global:
  scrape_interval: 15s

rule_files: [alerts.yml]

scrape_configs:
  - job_name: sotto
    static_configs:
      # METRICS_HOST and METRICS_PORT of each node.
      - targets: ['127.0.0.1:9464']
