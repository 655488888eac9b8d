name: hushling-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12.15
  - tensorflow-cpu=2.18.0
  - keras=3.15.1
  - numpy=2.5.4
  - scipy=1.18.1
  - pysoundfile=0.14.0
  - ruff=0.16.9
  - mypy=1.20.0
