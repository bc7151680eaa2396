# npm run operator -- docs/seed.example.yaml
showdowns:
  - id: 2027-W10 # An ISO week that is not over yet
    theme: Science fiction before 2000
    titleIds: # Best seed first
      - movie:603 # The Matrix
      - movie:11 # Star Wars
      - movie:105 # Back to the Future
      - movie:1891 # The Empire Strikes Back
      - movie:329 # Jurassic Park
      - movie:348 # Alien
      - movie:78 # Blade Runner
      - movie:218 # The Terminator
      - movie:280 # Terminator 2: Judgment Day
      - movie:185 # A Clockwork Orange
      - movie:62 # 2001: A Space Odyssey
      - movie:601 # E.T. the Extra-Terrestrial
      - movie:679 # Aliens
      - movie:1091 # The Thing
      - movie:149 # Akira
      - movie:1398 # Stalker

debates:
  - leftId: movie:348 # Alien
    rightId: movie:679 # Aliens
    question: Did the sequel outdo the original?
  - leftId: movie:78 # Blade Runner
    rightId: movie:335984 # Blade Runner 2049
    open: false
